import {
  refreshBody,
  resetBody,
  resetRequestBody,
  resetRequestReply,
  signInBody,
  signUpBody,
  tokensReply,
} from '@barbershop/rules/schemas/accounts';
import { z } from 'zod';
import type { Routes } from '../context';
import { signIn, signUp } from './accounts';
import { resetPassword } from './reset';
import { mailResetCode } from './reset-mail';
import { refreshSignIn, signOut } from './sign-ins';

const open = { public: true };
const guessable = { public: true, attempts: true };
const tags = ['accounts'];
const nothing = z.null();

const eitherResetStep = resetBody.partial().extend(resetRequestBody.shape);

export const authRoutes: Routes = async (app, { context }) => {
  app.post(
    '/auth/signup',
    {
      config: guessable,
      schema: { tags, body: signUpBody, response: { 201: tokensReply } },
    },
    async ({ body }, reply) =>
      reply.code(201).send(await signUp(context, body)),
  );

  app.post(
    '/auth/login',
    {
      config: guessable,
      schema: { tags, body: signInBody, response: { 200: tokensReply } },
    },
    ({ body }) => signIn(context, body),
  );

  app.post(
    '/auth/refresh',
    {
      config: open,
      schema: { tags, body: refreshBody, response: { 200: tokensReply } },
    },
    ({ body }) => refreshSignIn(context, body.refreshToken),
  );

  app.post(
    '/auth/logout',
    {
      config: open,
      schema: { tags, body: refreshBody, response: { 204: nothing } },
    },
    async ({ body }, reply) => {
      await signOut(context, body.refreshToken);
      return reply.code(204).send(null);
    },
  );

  app.post(
    '/auth/reset',
    {
      config: guessable,
      schema: {
        tags,
        description: 'An e-mail alone asks for a code; all three spend it.',
        body: eitherResetStep,
        response: { 202: resetRequestReply, 204: nothing },
      },
    },
    async ({ body }, reply) => {
      if (body.code !== undefined || body.password !== undefined) {
        await resetPassword(context, resetBody.parse(body));
        return reply.code(204).send(null);
      }
      // Not awaited: how long the reply takes must not reveal an account.
      mailResetCode(context, body.email).catch((err: unknown) =>
        context.log.error({ err }, 'The reset mail was not sent'),
      );
      return reply.code(202).send({ mail: context.config.mail !== null });
    },
  );
};

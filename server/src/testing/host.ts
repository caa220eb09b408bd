import type { Tokens } from '@barbershop/rules/protocol';
import { ApiClient } from './api-client';

export const PASSWORD = 'correct horse';

/** Someone signed in, who refreshes their token as the app does. */
export class User extends ApiClient {
  constructor(
    url: string,
    readonly email: string,
    readonly password: string,
    public tokens: Tokens,
  ) {
    super(url);
    this.accessToken = tokens.accessToken;
  }

  protected override async renew(): Promise<boolean> {
    const { refreshToken } = this.tokens;
    const { status, body } = await new ApiClient(this.url).send<Tokens>(
      'POST',
      '/auth/refresh',
      { refreshToken },
    );
    if (status !== 200) return false;
    this.tokens = body;
    this.accessToken = body.accessToken;
    return true;
  }
}

/** A server as a stranger sees it. */
export class Host extends ApiClient {
  signUp(email: string): Promise<User> {
    return this.enter('/auth/signup', email, PASSWORD);
  }

  signIn(email: string, password = PASSWORD): Promise<User> {
    return this.enter('/auth/login', email, password);
  }

  private async enter(path: string, email: string, password: string) {
    return new User(
      this.url,
      email,
      password,
      await this.post(path, { email, password }),
    );
  }
}

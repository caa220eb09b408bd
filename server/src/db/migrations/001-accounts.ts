import { randomUUID } from 'node:crypto';
import type { SchemaDialect } from '../dialects/engine';

export const accounts = ({ key }: SchemaDialect): string[] => [
  `create table users (
    id ${key} primary key,
    email ${key} not null unique,
    password_hash text not null,
    created_at bigint not null)`,

  `create table refresh_tokens (
    hash ${key} primary key,
    user_id ${key} not null references users on delete cascade,
    sign_in_id ${key} not null,
    generation integer not null,
    expires_at bigint not null)`,
  'create index refresh_tokens_user on refresh_tokens (user_id)',
  'create index refresh_tokens_sign_in on refresh_tokens (sign_in_id)',

  `create table reset_codes (
    user_id ${key} primary key references users on delete cascade,
    hash text not null,
    attempts integer not null,
    expires_at bigint not null)`,

  `create table settings (key ${key} primary key, value text not null)`,
  `insert into settings (key, value) values ('epoch', '${randomUUID()}')`,
];

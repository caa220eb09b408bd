/** Sign-in and server-wide state. Instants are epoch milliseconds. */
export interface AccountTables {
  users: {
    id: string;
    email: string;
    password_hash: string;
    created_at: number;
  };
  refresh_tokens: {
    hash: string;
    user_id: string;
    /** Shared by all the tokens that descend from one sign-in. */
    sign_in_id: string;
    generation: number;
    expires_at: number;
  };
  reset_codes: {
    user_id: string;
    hash: string;
    attempts: number;
    expires_at: number;
  };
  /** `epoch` is written when the database is created; a restore renews it. */
  settings: { key: string; value: string };
}

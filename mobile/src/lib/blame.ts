import { Refusal, type RefusalStatus } from '@barbershop/rules/refusal';

/** The API names no field, so a form says which one these statuses are about. */
export const blame =
  (field: string, ...statuses: RefusalStatus[]) =>
  (error: unknown): never => {
    throw error instanceof Refusal && statuses.includes(error.status)
      ? new Refusal(error.status, error.code, error.message, field)
      : error;
  };

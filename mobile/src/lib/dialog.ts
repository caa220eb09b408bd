import { create } from 'zustand';

export interface Choice<Value extends string> {
  value: Value;
  label: string;
  kind?: 'primary' | 'secondary' | 'danger';
}

interface Question<Value extends string> {
  title: string;
  message?: string;
  choices: Choice<Value>[];
  cancelLabel?: string;
}

export interface Dialog extends Question<string> {
  settle: (value: string | null) => void;
}

export const useDialog = create<{ current: Dialog | null }>(() => ({
  current: null,
}));

/** Resolves with the chosen value, or null when dismissed or replaced. */
export function choose<Value extends string>(
  question: Question<Value>,
): Promise<Value | null> {
  useDialog.getState().current?.settle(null);
  return new Promise((resolve) => {
    const current: Dialog = {
      ...question,
      settle: (value) => {
        if (useDialog.getState().current === current)
          useDialog.setState({ current: null });
        resolve(value as Value | null);
      },
    };
    useDialog.setState({ current });
  });
}

interface Confirmation extends Omit<Question<string>, 'choices'> {
  confirmLabel: string;
  danger?: boolean;
}

export async function confirm({
  confirmLabel: label,
  danger,
  ...question
}: Confirmation): Promise<boolean> {
  const kind = danger ? 'danger' : 'primary';
  const choices: Choice<'yes'>[] = [{ value: 'yes', label, kind }];
  return (await choose({ ...question, choices })) === 'yes';
}

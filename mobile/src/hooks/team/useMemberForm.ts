import type { Member } from '@barbershop/rules/records';
import { memberPatch } from '@barbershop/rules/schemas/shops';
import { differences } from '@barbershop/sync/change';
import { useState } from 'react';
import type { z } from 'zod';
import { useLeaveAfterHours } from '@/src/hooks/settings/useLeaveAfterHours';
import { useZodForm, type ZodForm } from '@/src/hooks/useZodForm';
import { saveEdit } from '@/src/services/edit-record';

const schema = memberPatch.omit({ colour: true }).required();

export type MemberForm = ZodForm<
  z.input<typeof schema>,
  z.output<typeof schema>
>;

export function useMemberForm(member: Member): {
  form: MemberForm;
  saveMember: () => void;
} {
  const [shown] = useState(member);
  const form = useZodForm(schema, shown);
  const leave = useLeaveAfterHours(form.dirty);
  const saveMember = form.submit(async (edited) => {
    const patch = differences(shown, edited);
    await saveEdit({ table: 'members', id: shown.id, patch });
    leave('workingHours' in patch);
  });
  return { form, saveMember };
}

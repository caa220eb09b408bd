import type { TemplateName } from '@barbershop/rules/messages';
import { template } from '@barbershop/rules/schemas/shops';
import { TEMPLATE_OF, type TextKind } from '@barbershop/rules/texts';
import { differences } from '@barbershop/sync/change';
import { useState } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { useHoldTexts } from '@/src/hooks/texts/useHoldTexts';
import { useBook } from '@/src/hooks/useBook';
import { useLeaveGuard } from '@/src/hooks/useLeaveGuard';
import { useZodForm } from '@/src/hooks/useZodForm';
import { t } from '@/src/i18n';
import { haptics } from '@/src/lib/haptics';
import { toast } from '@/src/lib/toast';
import { save } from '@/src/services/device';

export type Templates = Record<TemplateName, string>;

export const TEXT_KINDS = ['confirmation', 'reminder', 'cancellation'] as const;

const schema = z.object({
  confirmTemplate: template,
  reminderTemplate: template,
  cancelTemplate: template,
});

interface TemplateForm {
  control: Control<Templates>;
  kind: TextKind;
  setKind: (kind: TextKind) => void;
  name: TemplateName;
  wording: string;
  reword: (wording: string) => void;
  submit: () => void;
}

export function useTemplateForm(): TemplateForm {
  const shop = useBook((book) => book.shop);
  const [opened] = useState<Templates>({
    confirmTemplate: shop.confirmTemplate,
    reminderTemplate: shop.reminderTemplate,
    cancelTemplate: shop.cancelTemplate,
  });
  const [kind, setKind] = useState<TextKind>('confirmation');
  const { control, dirty, getValues, setValue, submit } = useZodForm(
    schema,
    opened,
  );
  const leave = useLeaveGuard(dirty);
  const name = TEMPLATE_OF[kind];
  useHoldTexts();

  const store = async (templates: Templates): Promise<void> => {
    const patch = differences(opened, templates);
    if (Object.keys(patch).length) {
      await save([{ table: 'shops', id: shop.id, patch }]);
      haptics.success();
      toast(t('texts.templates.saved'));
    }
    leave();
  };

  return {
    control,
    kind,
    setKind,
    name,
    wording: useWatch({ control })[name] ?? '',
    reword: (wording) =>
      setValue(name, wording, { shouldDirty: true, shouldValidate: true }),
    submit() {
      const faulty = (one: TextKind): boolean =>
        !template.safeParse(getValues(TEMPLATE_OF[one])).success;
      setKind([kind, ...TEXT_KINDS].find(faulty) ?? kind);
      void submit(store)();
    },
  };
}

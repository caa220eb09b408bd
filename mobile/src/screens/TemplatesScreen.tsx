import { DEFAULT_TEMPLATES } from '@barbershop/rules/messages';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/src/components/common/Button';
import { Card } from '@/src/components/common/Card';
import { Screen } from '@/src/components/common/Screen';
import { Segmented } from '@/src/components/common/Segmented';
import { Text } from '@/src/components/common/Text';
import { AlwaysSmsToggle } from '@/src/components/texts/AlwaysSmsToggle';
import { TemplateField } from '@/src/components/texts/TemplateField';
import { TemplatePreview } from '@/src/components/texts/TemplatePreview';
import { TEXT_KINDS, useTemplateForm } from '@/src/hooks/texts/useTemplateForm';
import { useIsOwner } from '@/src/hooks/useBook';

export function TemplatesScreen(): ReactElement {
  const { t } = useTranslation();
  const owner = useIsOwner();
  const { control, kind, setKind, name, wording, reword, submit } =
    useTemplateForm();
  return (
    <Screen
      back
      title={t('texts.templates.title')}
      footer={owner && <Button label={t('common.save')} onPress={submit} />}
    >
      <Segmented
        tabs
        label={t('texts.templates.which')}
        options={TEXT_KINDS.map((value) => ({
          value,
          label: t(`texts.kinds.${value}`),
        }))}
        value={kind}
        onChange={setKind}
      />
      {owner ? (
        <TemplateField
          key={name}
          control={control}
          name={name}
          label={t(`texts.titles.${kind}`)}
        />
      ) : (
        <Text color="soft">{t('texts.templates.ownersOnly')}</Text>
      )}
      <TemplatePreview
        template={wording}
        onChange={owner ? reword : undefined}
      />
      {owner && wording !== DEFAULT_TEMPLATES[name] && (
        <Button
          small
          kind="ghost"
          label={t('texts.templates.restore')}
          onPress={() => reword(DEFAULT_TEMPLATES[name])}
        />
      )}
      <Card>
        <AlwaysSmsToggle />
      </Card>
    </Screen>
  );
}

import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { Button } from '../../components/common/Button';
import { Columns } from '../../components/common/Field';
import { StackHeader } from '../../components/common/Header';
import { FallbackScreen } from '../../components/common/QueryFallback';
import { Screen } from '../../components/common/Screen';
import { type TemplateItem, TemplateItemList } from '../../components/templates/TemplateItemList';
import { DEFAULT_CHECKLISTS } from '../../domain/defaultChecklists';
import { type ChecklistTemplate, resolveTemplate } from '../../domain/template';
import { useAction } from '../../hooks/useAction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useResetTemplate, useSaveTemplate, useStoredTemplates } from '../../hooks/useTemplates';
import { getTypeName } from '../../i18n/names';
import { t } from '../../i18n/translate';
import type { RootScreenProps } from '../../navigation/routes';
import { useDialogs } from '../../providers/dialogsContext';

function createItems(texts: readonly string[]): TemplateItem[] {
  return texts.map((text, index) => ({ id: String(index), text }));
}

function TemplateEditor({ template }: { template: ChecklistTemplate }): ReactElement {
  const { region, type } = template;
  const navigation = useNavigation();
  const dialogs = useDialogs();
  const saveTemplate = useSaveTemplate();
  const resetTemplate = useResetTemplate();
  const [items, setItems] = useState(() => createItems(template.items));
  const texts = items.map(({ text }) => text);
  const hasChanges = JSON.stringify(texts) !== JSON.stringify(template.items);
  const allowLeaving = useDiscardGuard(hasChanges);

  const save = useAction(async () => {
    if (hasChanges) await saveTemplate({ ...template, items: texts, isBuiltIn: false });
    allowLeaving();
    navigation.goBack();
    dialogs.showSuccess(t('templates.saved'));
  });

  const reset = useAction(async () => {
    const defaultTexts = DEFAULT_CHECKLISTS[region][type];
    const isConfirmed = await dialogs.confirm({
      title: t('templates.reset.title'),
      message: t('templates.reset.message', { count: defaultTexts.length }),
      confirmLabel: t('templates.reset.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await resetTemplate(template);
    setItems(createItems(defaultTexts));
    dialogs.showSuccess(t('templates.reset.done'));
  });

  return (
    <Screen
      header={
        <StackHeader
          title={getTypeName(type, region)}
          subtitle={t('templates.subtitle', { region: t(`labels.region.${region}`) })}
        />
      }
      footer={
        <Columns>
          {(hasChanges || !template.isBuiltIn) && (
            <Button variant="tonal" label={t('templates.reset.action')} onPress={reset.run} />
          )}
          <Button label={t('common.save')} isLoading={save.isRunning} onPress={save.run} />
        </Columns>
      }
    >
      <TemplateItemList items={items} onChange={setItems} />
    </Screen>
  );
}

export function TemplateEditScreen({ route }: RootScreenProps<'TemplateEdit'>): ReactElement {
  const { region, type } = route.params;
  const query = useStoredTemplates();
  if (!query.data) return <FallbackScreen title={getTypeName(type, region)} query={query} />;
  return <TemplateEditor template={resolveTemplate(query.data, region, type)} />;
}

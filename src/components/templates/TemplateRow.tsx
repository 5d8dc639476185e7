import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { ChecklistTemplate } from '../../domain/template';
import { joinParts } from '../../i18n/format';
import { getTypeName } from '../../i18n/names';
import { t } from '../../i18n/translate';
import { Row } from '../common/Row';
import { TYPE_ICONS } from '../inspections/appearance';

/** Opens the template's editor. */
export function TemplateRow({ template }: { template: ChecklistTemplate }): ReactElement {
  const navigation = useNavigation();
  const { region, type, items, isBuiltIn } = template;
  return (
    <Row
      icon={TYPE_ICONS[type]}
      title={getTypeName(type, region)}
      subtitle={joinParts([
        t('templates.itemCount', { count: items.length }),
        isBuiltIn ? null : t('templates.edited'),
      ])}
      onPress={() => navigation.navigate('TemplateEdit', { region, type })}
    />
  );
}

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getMailRecipients } from '../../domain/mailRecipients';
import type { InspectionRecord } from '../../domain/records';
import { listRecipientUnits } from '../../domain/tenantCopies';
import { hasTenant, type Unit } from '../../domain/unit';
import { useAction } from '../../hooks/useAction';
import { useEmailReports } from '../../hooks/useEmailReports';
import { usePortfolio } from '../../hooks/usePortfolio';
import { summarizeUnits } from '../../i18n/describeTenantCopies';
import { t } from '../../i18n/translate';
import { spacing } from '../../theme/metrics';
import { Button } from '../common/Button';
import { Text } from '../common/Text';

interface AddEmailHintProps {
  propertyId: string;
  units: readonly Unit[];
}

/** Opens Unit Form for the first unit with a tenant, else the first unit, else a new one. */
function AddEmailHint({ propertyId, units }: AddEmailHintProps): ReactElement {
  const navigation = useNavigation();
  const unit = units.find(hasTenant) ?? units[0];
  return (
    <Button
      variant="link"
      label={unit ? t('report.email.noEmailHint') : t('report.email.noUnitsHint')}
      onPress={() => navigation.navigate('UnitForm', { propertyId, unitId: unit?.id })}
    />
  );
}

interface EmailTenantButtonProps {
  record: InspectionRecord;
  variant: 'filled' | 'tonal';
}

export function EmailTenantButton({
  record,
  variant,
}: EmailTenantButtonProps): ReactElement | null {
  const portfolio = usePortfolio().data;
  const email = useAction(useEmailReports());
  if (!portfolio) return null;

  const units = listRecipientUnits(record, portfolio);
  const { emails, unitsWithoutEmail } = getMailRecipients(units);
  const canEmail = emails.length > 0;
  const request = { inspectionIds: [record.inspection.id], unitIds: units.map(({ id }) => id) };

  return (
    <View>
      <Button
        label={t('report.email.button')}
        icon="email-outline"
        variant={variant}
        isDisabled={!canEmail}
        isLoading={email.isRunning}
        onPress={() => email.run(request)}
      />
      {!canEmail && <AddEmailHint propertyId={record.property.id} units={units} />}
      {canEmail && unitsWithoutEmail.length > 0 && (
        <Text variant="secondary" color="textSecondary" style={styles.hint}>
          {t('report.email.unitsWithoutEmail', {
            count: unitsWithoutEmail.length,
            units: summarizeUnits(unitsWithoutEmail),
          })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { marginTop: spacing.sm, textAlign: 'center' },
});

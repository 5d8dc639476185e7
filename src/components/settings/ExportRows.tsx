import type { ReactElement } from 'react';

import type { SharedFile } from '../../device/documents';
import { useAction } from '../../hooks/useAction';
import { t } from '../../i18n/translate';
import { useDialogs } from '../../providers/dialogsContext';
import { useServices } from '../../providers/servicesContext';
import { createCalendarFile } from '../../services/export/calendar';
import { createCsvFile } from '../../services/export/csv';
import type { Services } from '../../services/services';
import { RowCard } from '../common/Card';
import type { IconName } from '../common/Icon';
import { Row } from '../common/Row';

interface ExportRowProps {
  format: 'csv' | 'calendar';
  icon: IconName;
  /** Resolves to null when there is nothing to export. */
  createFile: (services: Services) => Promise<SharedFile | null>;
}

function ExportRow({ format, icon, createFile }: ExportRowProps): ReactElement {
  const services = useServices();
  const dialogs = useDialogs();
  const share = useAction(async () => {
    const file = await createFile(services);
    if (file) {
      await services.device.shareSheet.shareFile(file);
    } else {
      void dialogs.showMessage({
        title: t(`dataExport.${format}.emptyTitle`),
        message: t(`dataExport.${format}.emptyMessage`),
      });
    }
  });
  return (
    <Row
      icon={icon}
      title={t(`dataExport.${format}.title`)}
      subtitle={share.isRunning ? t('dataExport.preparing') : t(`dataExport.${format}.hint`)}
      onPress={share.run}
    />
  );
}

export function ExportRows(): ReactElement {
  return (
    <RowCard>
      <ExportRow format="csv" icon="table-arrow-right" createFile={createCsvFile} />
      <ExportRow format="calendar" icon="calendar-export" createFile={createCalendarFile} />
    </RowCard>
  );
}

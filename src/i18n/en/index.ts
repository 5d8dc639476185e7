import { attachments } from './attachments';
import { auditPack } from './auditPack';
import { backup } from './backup';
import { certificate } from './certificate';
import { common } from './common';
import { dashboard } from './dashboard';
import { dataExport } from './dataExport';
import { deliveries } from './deliveries';
import { editor } from './editor';
import { errors } from './errors';
import { inspectionDetail } from './inspectionDetail';
import { inspectionList } from './inspectionList';
import { labels } from './labels';
import { newInspection } from './newInspection';
import { onboarding } from './onboarding';
import { photos } from './photos';
import { properties } from './properties';
import { propertyForm } from './propertyForm';
import { reminders } from './reminders';
import { renewal } from './renewal';
import { report } from './report';
import { search } from './search';
import { settings } from './settings';
import { signature } from './signature';
import { templates } from './templates';
import { units } from './units';
import { validation } from './validation';

/** All user-visible text. A key with the suffix `_US` is chosen by `{ context: region }`. */
export const en = {
  attachments,
  auditPack,
  backup,
  certificate,
  common,
  dashboard,
  dataExport,
  deliveries,
  editor,
  errors,
  inspectionDetail,
  inspectionList,
  labels,
  newInspection,
  onboarding,
  photos,
  properties,
  propertyForm,
  reminders,
  renewal,
  report,
  search,
  settings,
  signature,
  templates,
  units,
  validation,
};

import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { SharedFile } from '../device/documents';
import type { CalendarDate } from '../domain/dates';
import type { InspectionSubject } from '../domain/inspection';
import type { StandardType } from '../domain/inspectionType';
import type { Region } from '../domain/region';
import type { InspectorNames, SearchKind } from '../domain/search';
import type { InspectionStatus } from '../domain/status';

// React Navigation requires type aliases, not interfaces, for parameter lists.
export type TabParams = {
  Dashboard: undefined;
  Properties: undefined;
  Inspections: { status: InspectionStatus | 'attention' | 'all' } | undefined;
  Settings: undefined;
};

/** The choices already made when an inspection is started. A null `unitId` is the whole property. */
export type InspectionPreset = Partial<InspectionSubject>;

export type RootParams = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Search: undefined;
  SearchGroup: { kind: SearchKind; searchText: string };
  Inspector: InspectorNames;
  Upcoming: undefined;

  PropertyForm: { propertyId: string } | undefined;
  PropertyDetail: { propertyId: string };
  UnitForm: { propertyId: string; unitId?: string };
  UnitDetail: { unitId: string };
  NewTenant: { unitId: string };

  NewInspection: InspectionPreset | undefined;
  FileCertificate:
    | (InspectionPreset & { inspectionDate?: CalendarDate; renewedInspectionId?: string })
    | undefined;
  InspectionEdit: { inspectionId: string; tab?: 'checklist' | 'details' | 'signature' };
  InspectionDetail: { inspectionId: string };
  Deliveries: { inspectionId: string };
  DeliveryForm: { inspectionId: string; unitId?: string };
  PhotoViewer: { inspectionId: string; photoId: string };
  DocumentViewer: { file: SharedFile };

  Templates: undefined;
  TemplateEdit: { region: Region; type: StandardType };
  LandlordForm: undefined;
  Backup: { kind: 'full' | 'light' };
  /** Without `file`, the screen lets the user pick one. */
  Restore: { file: { uri: string; name: string } } | undefined;
  AuditPack: { propertyId: string };
  About: undefined;
};

export type RootScreenProps<Name extends keyof RootParams> = NativeStackScreenProps<
  RootParams,
  Name
>;

declare global {
  namespace ReactNavigation {
    // Types `useNavigation` everywhere.
    interface RootParamList extends RootParams {}
  }
}

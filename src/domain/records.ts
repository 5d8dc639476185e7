import type { Attachment } from './attachment';
import type { ChecklistItem } from './checklistItem';
import type { Delivery } from './delivery';
import type { Inspection } from './inspection';
import type { Landlord } from './landlord';
import type { Photo } from './photo';
import type { Property } from './property';
import type { ChecklistTemplate } from './template';
import type { Unit } from './unit';

/** The whole content of the database. */
export interface Records {
  properties: Property[];
  units: Unit[];
  inspections: Inspection[];
  checklistItems: ChecklistItem[];
  photos: Photo[];
  templates: ChecklistTemplate[];
  landlord: Landlord;
  attachments: Attachment[];
  deliveries: Delivery[];
}

/** One inspection with every row that belongs to it. Items are in checklist order. */
export interface InspectionRecord {
  inspection: Inspection;
  property: Property;
  unit: Unit | null;
  items: ChecklistItem[];
  photos: Photo[];
  attachments: Attachment[];
}

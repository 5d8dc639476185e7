import type { CalendarDate } from '../../src/domain/dates';
import type { Records } from '../../src/domain/records';

import { createSamplePortfolio } from './samplePortfolio';

const LONG_NOTE =
  'Przewód spalinowy wymaga ponownego uszczelnienia przed sezonem grzewczym. ' +
  'يجب إعادة فحص فتحة التهوية في المطبخ قبل الشتاء. 厨房通风口被油漆封住，需要在冬季之前清理并重新检查。';

/** The sample portfolio with long names and notes, for checking layouts. */
export function createLongTextPortfolio(today: CalendarDate): Records {
  const records = createSamplePortfolio(today);
  return {
    ...records,
    properties: records.properties.map((property) => ({
      ...property,
      name: `${property.name} and the Old Coach House at Llanfairpwllgwyngyllgogerychwyrndrobwll`,
      addressLine2: 'Behind the former Methodist chapel, second gate on the left',
      notes: LONG_NOTE,
    })),
    units: records.units.map((unit) => ({
      ...unit,
      label: `${unit.label}, lower ground floor rear [garden entrance]`,
      tenantName: unit.tenantName && `${unit.tenantName} Wojciechowska-Featherstonehaugh`,
      tenantEmail: unit.tenantEmail && `wojciechowska.featherstonehaugh.${unit.tenantEmail}`,
    })),
    inspections: records.inspections.map((inspection) => ({
      ...inspection,
      customTypeName:
        inspection.customTypeName && 'Fire risk assessment of shared halls, stairs and outhouses',
      inspectorCompany:
        'West Yorkshire Plumbing, Heating and Electrical Services (Holdings) Limited',
      notes: LONG_NOTE,
    })),
    checklistItems: records.checklistItems.map((item) => ({
      ...item,
      note: item.note && LONG_NOTE,
    })),
  };
}

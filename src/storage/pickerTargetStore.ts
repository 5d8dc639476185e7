// Android can kill the app while the camera or the photo library is open. The picker's result then
// arrives at the next launch, and the stored target says where it belongs.
import { z } from 'zod';

import type { Device } from '../device/device';

const PICKER_TARGET_KEY = 'pickerTarget';

const pickerTargetSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('item'), inspectionId: z.string(), itemId: z.string() }),
  // `inspectionId` is null in a form whose inspection has not been saved.
  z.object({ kind: z.literal('attachment'), inspectionId: z.string().nullable() }),
]);
type PickerTarget = z.output<typeof pickerTargetSchema>;

/** Call before every use of the image picker. */
export async function writePickerTarget(device: Device, target: PickerTarget): Promise<void> {
  await device.keyValueStore.setItem(PICKER_TARGET_KEY, JSON.stringify(target));
}

export async function readPickerTarget(device: Device): Promise<PickerTarget | null> {
  const json = await device.keyValueStore.getItem(PICKER_TARGET_KEY);
  return json === null ? null : pickerTargetSchema.parse(JSON.parse(json));
}

import { removeItem, updateItem } from '../domain/checklistEdits';
import type { ChecklistItem } from '../domain/checklistItem';
import type { Timestamp } from '../domain/dates';
import {
  type DateLimits,
  type DraftContent,
  findDraftChanges,
  getDraftContent,
  getStorableContent,
  hasInvalidValues,
} from '../domain/draftContent';
import { AppError } from '../domain/errors';
import type { InspectionDetails } from '../domain/inspection';
import type { InspectionRecord } from '../domain/records';
import { TaskQueue } from '../domain/taskQueue';

import { deleteChecklistItem, writeDraftChanges } from './draftWrites';
import type { Services } from './services';

const TYPING_DEBOUNCE_MS = 700;

/** `typing` waits for a pause. `invalid` means that every valid value is stored. */
export type SaveStatus = 'saved' | 'typing' | 'writing' | 'invalid' | 'failed';

/** The content as entered: text is untrimmed, and values may be invalid. */
export interface DraftState extends DraftContent {
  limits: DateLimits;
  status: SaveStatus;
  /** Kept until a save succeeds. */
  saveError: unknown;
}

type WriteListener = (write: { hasExpiryChanged: boolean }) => Promise<void>;

/** Holds what the user has entered in one inspection, and saves it as it changes. */
export class DraftStore {
  readonly inspectionId: string;
  private state: DraftState;
  private storedContent: DraftContent;
  /** The details at signing, or at opening if that was later. One entry can take several saves. */
  private signedDetails: InspectionDetails;
  private signedAt: Timestamp | undefined;
  private saveTimer: ReturnType<typeof setTimeout> | undefined;
  private readonly queue = new TaskQueue();
  private readonly listeners = new Set<() => void>();

  constructor(
    private readonly services: Services,
    record: InspectionRecord,
    limits: DateLimits,
    private readonly onWritten: WriteListener,
  ) {
    this.inspectionId = record.inspection.id;
    this.storedContent = getDraftContent(record);
    this.signedDetails = this.storedContent.details;
    this.signedAt = record.inspection.signature?.signedAt;
    this.state = { ...this.storedContent, limits, status: 'saved', saveError: null };
  }

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  getState(): DraftState {
    return this.state;
  }

  /** Saves in the next task. */
  changeDetails(changes: Partial<InspectionDetails>): void {
    this.setState({ details: { ...this.state.details, ...changes }, status: 'writing' });
    this.scheduleSave(0);
  }

  /** Saves in the next task. */
  changeItems(edit: (items: ChecklistItem[]) => ChecklistItem[]): void {
    this.setState({ items: edit(this.state.items), status: 'writing' });
    this.scheduleSave(0);
  }

  /** Saves after a pause. */
  typeDetails(changes: Partial<InspectionDetails>): void {
    this.setState({ details: { ...this.state.details, ...changes }, status: 'typing' });
    this.scheduleSave(TYPING_DEBOUNCE_MS);
  }

  /** Saves after a pause. */
  typeNote(itemId: string, note: string): void {
    this.setState({ items: updateItem(this.state.items, itemId, { note }), status: 'typing' });
    this.scheduleSave(TYPING_DEBOUNCE_MS);
  }

  /** Rejects when the item could not be deleted, and then keeps it. */
  async deleteItem(itemId: string): Promise<void> {
    await this.queue.run(async () => {
      await deleteChecklistItem(this.services, this.inspectionId, itemId);
      this.setState({ items: removeItem(this.state.items, itemId) });
      await this.onWritten({ hasExpiryChanged: false });
    });
    // The item may have held the only invalid value.
    await this.save();
  }

  /** Stores every valid change. Never rejects: a failure becomes the status. */
  save(): Promise<SaveStatus> {
    clearTimeout(this.saveTimer);
    return this.queue.run(async () => {
      const input = this.state;
      if (input.status === 'saved') return input.status;
      try {
        await this.writeContent(input);
        this.finishSave(input);
      } catch (error) {
        if (!(error instanceof AppError)) {
          const context = `Failed to save draft: inspectionId=${this.inspectionId}`;
          this.services.device.system.logError(context, error);
        }
        this.setState({ status: 'failed', saveError: error });
      }
      return this.state.status;
    });
  }

  /** Takes over what another screen has changed, unless that would lose unsaved input. */
  reload(record: InspectionRecord, limits: DateLimits): void {
    this.setState({ limits });
    if (this.state.status !== 'saved') return;
    this.storedContent = getDraftContent(record);
    this.setState(this.storedContent);
  }

  /** Call with the time of the current signature whenever it changes. */
  setSignedAt(signedAt: Timestamp | undefined): void {
    if (signedAt === this.signedAt) return;
    this.signedAt = signedAt;
    this.signedDetails = this.storedContent.details;
  }

  /** A delay of 0 lets the frame that shows the change go first. */
  private scheduleSave(delayMs: number): void {
    clearTimeout(this.saveTimer);
    this.saveTimer = setTimeout(() => void this.save(), delayMs);
  }

  private async writeContent(input: DraftState): Promise<void> {
    const content = getStorableContent(input, this.storedContent, input.limits);
    const changes = findDraftChanges(this.storedContent, content);
    if (!changes) return;
    await writeDraftChanges(this.services, this.inspectionId, changes, this.signedDetails);
    this.storedContent = content;
    await this.onWritten({ hasExpiryChanged: 'expiryDate' in changes.details });
  }

  private finishSave(input: DraftState): void {
    // Input that arrived during the write has set the status, and has a save of its own coming.
    if (this.state.details !== input.details || this.state.items !== input.items) return;
    const status = hasInvalidValues(input, input.limits) ? 'invalid' : 'saved';
    this.setState({ status, saveError: null });
  }

  private setState(changes: Partial<DraftState>): void {
    this.state = { ...this.state, ...changes };
    for (const listener of this.listeners) listener();
  }
}

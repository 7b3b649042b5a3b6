import { LABELS } from '../labels';
import type { Locale } from '../locale';
import { formatDate } from '../time';
import type { FollowUpEntry } from './entry';
import type { Injury } from './injuries';
import { FOLLOW_UP_LABELS } from './labels';

type Entry = Pick<FollowUpEntry, 'change' | 'action'>;

export interface EntryDescription {
  title: string;
  /** Paragraphs of plain text, which hold users' own words. */
  details: string[];
}

export function describeInjury({ personName, injuryClass }: Injury, locale: Locale): string {
  const classLabel = FOLLOW_UP_LABELS[locale].injuryClass[injuryClass];
  return personName ? `${personName}: ${classLabel}` : classLabel;
}

function listChangeDetails({ change, action }: Entry, locale: Locale): string[] {
  const { field, nobodyInjured } = FOLLOW_UP_LABELS[locale];
  switch (change.type) {
    case 'comment':
      return [change.text];
    case 'close':
    case 'reopen':
    case 'complete_action':
      return change.note ? [change.note] : [];
    case 'return':
    case 'void':
    case 'reject_action':
    case 'cancel_action':
      return [`${field.reason}: ${change.reason}`];
    case 'set_root_cause':
      return [change.rootCause];
    case 'classify_injuries':
      if (change.injuries.length === 0) return [nobodyInjured];
      return change.injuries.map((injury) => describeInjury(injury, locale));
    case 'correct_event_type':
      return [LABELS[locale].eventType[change.eventType]];
    case 'assign_action':
    case 'edit_action': {
      const dueDateText = `${field.dueDate}: ${formatDate(change.dueDate, locale)}`;
      return action ? [`${field.owner}: ${action.ownerName}`, dueDateText] : [dueDateText];
    }
    case 'start':
    case 'approve':
    case 'restore':
    case 'set_high_potential':
    case 'verify_action':
      return [];
  }
}

/** Returns a history entry's texts in `locale`. The caller shows its author, time and attachments. */
export function describeEntry(entry: Entry, locale: Locale): EntryDescription {
  const { change, action } = entry;
  const labels = FOLLOW_UP_LABELS[locale];
  const isFlagRemoval = change.type === 'set_high_potential' && !change.isHighPotential;
  const changeDetails = listChangeDetails(entry, locale);
  return {
    title: isFlagRemoval ? labels.highPotentialRemoved : labels.entry[change.type],
    details: action ? [action.description, ...changeDetails] : changeDetails,
  };
}

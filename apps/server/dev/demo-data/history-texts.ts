import type { InjuryClass } from '@field-reporting/domain/follow-up/injuries';
import type { Ncr } from '@field-reporting/domain/reports/ncr';
import type { QhsseEvent } from '@field-reporting/domain/reports/qhsse-event';

export interface EventTemplate extends Pick<QhsseEvent, 'type' | 'severity' | 'description'> {
  action?: string;
  isHighPotential?: boolean;
  injuryClass?: InjuryClass;
}

export const ROUTINE_EVENTS: EventTemplate[] = [
  { type: 'observation', severity: 1, description: 'Marine growth makes the lowest ladder rungs slippery.' },
  { type: 'observation', severity: 1, description: 'A platform hatch was left open during a lift.' },
  { type: 'observation', severity: 2, description: 'The eyewash bottles in the nacelle are out of date.' },
  { type: 'observation', severity: 1, description: 'Packaging was stored on the escape route.' },
  { type: 'observation', severity: 1, description: 'The team stopped a transfer in good time as the swell rose.' },
  { type: 'observation', severity: 2, description: 'A sling in the tool container has no inspection tag.' },
  { type: 'near_miss', severity: 2, description: 'The vessel slipped off the boat landing just before a transfer.' },
  { type: 'near_miss', severity: 2, description: 'A gust slammed the tower door next to a hand.' },
  {
    type: 'near_miss',
    severity: 3,
    description: 'A radio fell inside the tower and landed on an empty platform.',
    action: 'Issue radio holsters with lanyards.',
  },
  {
    type: 'near_miss',
    severity: 3,
    description: 'A cabinet that was tagged as isolated tested live.',
    action: 'Have a second person verify every isolation.',
    isHighPotential: true,
  },
  {
    type: 'incident',
    severity: 2,
    description: 'A hose leaked two litres of hydraulic oil into the hub.',
    action: 'Replace the hoses of the same batch.',
  },
  { type: 'incident', severity: 2, description: 'A tool bag struck the platform gate and bent its hinge.' },
  { type: 'other_hsse', severity: 1, description: 'A fishing boat entered the safety zone and left when called.' },
];

/** By `MM-DD`, so that any 12 months have each of them once. */
export const ACCIDENT_BY_MONTH_DAY: Record<string, EventTemplate> = {
  '02-11': { type: 'accident', severity: 2, injuryClass: 'first_aid', description: 'A cable tie cut a thumb.' },
  '04-16': {
    type: 'accident',
    severity: 3,
    injuryClass: 'medical_treatment',
    description: 'Grinding dust got into an eye.',
  },
  '06-09': { type: 'accident', severity: 2, injuryClass: 'first_aid', description: 'A knee was bruised on a hatch.' },
  '07-22': {
    type: 'accident',
    severity: 4,
    injuryClass: 'lost_work_day',
    description: 'An ankle was broken on the vessel deck in a swell.',
    action: 'Renew the non-slip coating of the foredeck.',
  },
  '10-06': { type: 'accident', severity: 2, injuryClass: 'first_aid', description: 'A heat gun burned a wrist.' },
  '11-19': { type: 'accident', severity: 3, description: 'A back was strained while lifting a bolt tensioner.' },
  '12-09': {
    type: 'accident',
    severity: 3,
    injuryClass: 'medical_treatment',
    description: 'A cut from a cable tray needed stitches.',
  },
};

export const CRANE_INSPECTION = {
  title: 'Davit crane inspection',
  pointLabels: ['Wire rope and hook', 'Slewing ring bolts', 'Coating'],
};

/** One for each point of `CRANE_INSPECTION`. */
export const CRANE_DEFECTS: Omit<Ncr, 'inspectionPointId'>[] = [
  {
    title: 'Damaged wire rope',
    description: 'The rope has broken wires near the hook.',
    category: 'damage',
    severity: 'major',
    proposedCorrection: 'Replace the wire rope.',
  },
  {
    title: 'Loose slewing ring bolts',
    description: 'Two bolts turn below the specified torque.',
    category: 'workmanship',
    severity: 'major',
    proposedCorrection: 'Re-tension and mark every bolt of the ring.',
  },
  {
    title: 'Coating is flaking',
    description: 'Bare steel shows at the foot of the crane.',
    category: 'material',
    severity: 'minor',
    proposedCorrection: 'Blast and recoat the foot of the crane.',
  },
];

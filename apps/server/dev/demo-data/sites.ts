import type { LocationKind } from '@field-reporting/domain/projects';

function listTurbines(turbineCount: number): { name: string; kind: LocationKind }[] {
  return Array.from({ length: turbineCount }, (_, index) => ({ name: `T${index + 1}`, kind: 'turbine' }));
}

// The telephone numbers are in a range that Ofcom reserves for fiction.
export const OFFSHORE_SITE = {
  project: {
    name: 'Demo Offshore',
    siteLat: 53.25,
    siteLon: 1.38,
    timezone: 'Europe/London',
    emergencyContactName: 'Demo marine coordination',
    emergencyContactPhone: '+44 1632 960123',
  },
  locations: [
    ...listTurbines(24),
    { name: 'Offshore substation', kind: 'substation' as const },
    { name: 'Service port', kind: 'port' as const },
  ],
  vesselName: 'CTV Demo One',
};

export const ONSHORE_SITE = {
  project: {
    name: 'Demo Onshore',
    siteLat: 41.59,
    siteLon: -1.13,
    timezone: 'Europe/Madrid',
    emergencyContactName: 'Demo control room',
    emergencyContactPhone: '+44 1632 960456',
  },
  locations: [
    ...listTurbines(12),
    { name: 'Substation', kind: 'substation' as const },
    { name: 'Site compound', kind: 'other' as const },
  ],
  vesselName: 'Demo crew van',
};

export type DemoSite = typeof OFFSHORE_SITE;

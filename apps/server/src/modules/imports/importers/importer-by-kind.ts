import type { ImportKind } from '@field-reporting/domain/imports';
import { activitiesImporter } from './activities';
import { checklistImporter } from './checklist';
import type { Importer } from './importer';
import { locationsImporter } from './locations';
import { manifestsImporter } from './manifests';
import { membersImporter } from './members';
import { weatherImporter } from './weather';

export const IMPORTER_BY_KIND: Record<ImportKind, Importer> = {
  members: membersImporter,
  locations: locationsImporter,
  checklist: checklistImporter,
  manifests: manifestsImporter,
  activities: activitiesImporter,
  weather: weatherImporter,
};

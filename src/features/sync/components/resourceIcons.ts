import type { Resource } from '@furrowline/contracts';
import type { IconName } from '../../../shared/components/Icon';

export const RESOURCE_ICONS: Record<Resource, IconName> = {
  machines: 'tractor-variant',
  fields: 'vector-polygon',
  paths: 'vector-polyline',
  jobs: 'history',
};

export { DeskSitesProvider, useDeskSites } from './DeskSites';
export { SiteFilter } from './SiteFilter';

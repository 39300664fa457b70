export { type IncidentStart, useIncidentForm } from './model/use-incident-form';
export { DraftCard } from './ui/DraftCard';
export { IncidentCard } from './ui/IncidentCard';
export { IncidentFields } from './ui/IncidentFields';

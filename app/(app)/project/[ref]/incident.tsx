export { IncidentScreen as default } from '@/features/incident/incident-screen';

export { OrganizationsScreen as default } from '@/features/organizations/organizations-screen';

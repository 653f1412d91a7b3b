export { PlaybooksScreen as default } from '@/features/playbooks/playbooks-screen';

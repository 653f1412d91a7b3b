export { PlaybookFormScreen as default } from '@/features/playbooks/playbook-form-screen';

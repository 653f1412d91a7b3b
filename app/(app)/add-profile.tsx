export { AddProfileScreen as default } from '@/features/profiles/add-profile-screen';

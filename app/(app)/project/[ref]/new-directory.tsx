export { NewDirectoryScreen as default } from '@/features/storage/new-directory-screen';

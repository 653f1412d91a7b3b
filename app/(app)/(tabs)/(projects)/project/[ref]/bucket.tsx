export { DirectoryScreen as default } from '@/features/storage/directory-screen';

export { ObjectScreen as default } from '@/features/storage/object-screen';

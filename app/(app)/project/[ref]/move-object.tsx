export { MoveObjectScreen as default } from '@/features/storage/move-object-screen';

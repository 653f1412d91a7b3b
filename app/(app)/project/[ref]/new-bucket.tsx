export { NewBucketScreen as default } from '@/features/storage/new-bucket-screen';

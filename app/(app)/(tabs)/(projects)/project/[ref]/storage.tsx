export { BucketsScreen as default } from '@/features/storage/buckets-screen';

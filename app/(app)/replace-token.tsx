export { ReplaceTokenScreen as default } from '@/features/profiles/replace-token-screen';

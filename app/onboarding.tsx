export { OnboardingScreen as default } from '@/features/profiles/add-profile-screen';

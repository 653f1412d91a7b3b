export { ProjectHomeScreen as default } from '@/features/project-home/project-home-screen';

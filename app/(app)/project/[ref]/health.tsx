export { HealthReportScreen as default } from '@/features/health-report/health-report-screen';

export { CvDetailScreen as default } from '@/features/cv-detail/cv-detail-screen';

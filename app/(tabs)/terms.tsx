export { TermsScreen as default } from '@/components/terms/terms-screen'

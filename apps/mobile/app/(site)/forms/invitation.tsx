export { InvitationFormScreen as default } from '@/features/team/InvitationFormScreen';

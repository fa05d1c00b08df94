export interface ProfileService {}

export interface SafetyService {}

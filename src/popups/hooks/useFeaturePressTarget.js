export function useFeaturePressTarget() {}

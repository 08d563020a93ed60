export const repairKorean = (sentences: string[]): string[] => sentences

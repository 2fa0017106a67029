export * from './backupFile';
export * from './csv';
export * from './mergePeople';
export * from './mergePreferences';
export * from './mergeTemplates';
export * from './mergeWorkouts';
export * from './readBackup';
export * from './work';

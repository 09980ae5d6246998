import type { Feature } from '../../app/navigation.ts';
import { DiagnosisFormScreen } from './diagnosis-form-screen.tsx';
import { DiagnosisScreen } from './diagnosis-screen.tsx';

declare module '../../app/navigation.ts' {
  interface ScreenParams {
    /** Shows the latest diagnosis, unless `diagnosisId` names an earlier one. */
    Diagnosis: { diagnosisId?: string } | undefined;
    DiagnosisForm: undefined;
  }
}

export const diagnosisFeature: Feature = {
  screens: {
    Diagnosis: {
      component: DiagnosisScreen,
      title: 'diagnosis.title',
      path: 'energy/diagnosis',
      access: 'energy.manage',
    },
    DiagnosisForm: {
      component: DiagnosisFormScreen,
      title: 'diagnosis.form.title',
      path: 'energy/diagnosis/new',
      access: 'energy.manage',
    },
  },
};

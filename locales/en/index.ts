import { account } from './account';
import { catalogueErrors, catalogueTexts } from './catalogue';
import { common } from './common';
import { delegateTexts } from './delegate';
import { coreErrors, validation } from './errors';
import { organizationErrors, organizationTexts } from './organization';
import { planningErrors, planningTexts } from './planning';
import { recordTexts } from './records';
import { reportErrors, reportTexts } from './reports';
import { signIn } from './signIn';

export const en = {
  common,
  validation,
  errors: {
    ...coreErrors,
    ...catalogueErrors,
    ...organizationErrors,
    ...planningErrors,
    ...reportErrors,
  },
  signIn,
  account,
  ...recordTexts,
  ...delegateTexts,
  ...catalogueTexts,
  ...organizationTexts,
  ...planningTexts,
  ...reportTexts,
};

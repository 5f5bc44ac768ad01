import { account } from './account';
import { accountTexts } from './accounts';
import { catalogueErrors, catalogueTexts } from './catalogue';
import { common } from './common';
import { delegateTexts } from './delegate';
import { coreErrors, validation } from './errors';
import { hardwareTexts } from './hardware';
import { importErrors, importTexts } from './imports';
import { organizationErrors, organizationTexts } from './organization';
import { planningErrors, planningTexts } from './planning';
import { recordTexts } from './records';
import { reportErrors, reportTexts } from './reports';
import { signIn } from './signIn';
import { vanTexts } from './vans';

export const en = {
  common,
  validation,
  errors: {
    ...coreErrors,
    ...catalogueErrors,
    ...organizationErrors,
    ...planningErrors,
    ...reportErrors,
    ...importErrors,
  },
  signIn,
  account,
  ...recordTexts,
  ...delegateTexts,
  ...catalogueTexts,
  ...organizationTexts,
  ...planningTexts,
  ...reportTexts,
  ...accountTexts,
  ...vanTexts,
  ...importTexts,
  ...hardwareTexts,
};

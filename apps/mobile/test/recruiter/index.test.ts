import { describeSuites } from '../support/describe-suites';

describeSuites(__dirname);

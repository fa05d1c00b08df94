import { serve } from '../shared/callable';
import { searchPage } from './scan';

export const search = serve(searchPage);

import '@/withoutEval';
import { registerRootComponent } from 'expo';
import { ProductionApp } from '@/ProductionApp';
import { finishGooglePopup, isGooglePopup } from '@/services/browser/googlePopup';

if (isGooglePopup()) finishGooglePopup();
else registerRootComponent(ProductionApp);

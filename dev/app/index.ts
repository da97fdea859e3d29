import '@expo/metro-runtime';
import '@/withoutEval';
import { registerRootComponent } from 'expo';
import { DevApp } from './DevApp';

registerRootComponent(DevApp);

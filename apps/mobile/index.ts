import 'expo-router/entry';
import { sweepCache } from '@/shared/device/files/cache';

void sweepCache();

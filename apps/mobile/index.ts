import 'expo-router/entry';
import { sendQueued } from '@/shared/api/handheld';
import { defineBackgroundSend } from '@/shared/device/background';
import { sweepCache } from '@/shared/device/files/cache';

defineBackgroundSend(sendQueued);
void sweepCache();

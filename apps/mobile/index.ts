import 'expo-router/entry';
import { handheld, sendQueued } from '@/shared/api/handheld';
import { defineBackgroundSend } from '@/shared/device/background';
import { sweepCache } from '@/shared/device/files/cache';

// The store opens while the first screen is being drawn.
void handheld.launch();
defineBackgroundSend(sendQueued);
void sweepCache();

// Drives the portable host for host.test.ts. The first argument names what to do.

#include <atomic>
#include <cstdio>
#include <cstdlib>
#include <map>
#include <string>
#include <thread>

#include "generated/dsp_limits.h"
#include "swaytone_host.h"
#include "tape.h"

#define CHECK(condition) \
  if (!(condition)) std::fprintf(stderr, "line %d: %s\n", __LINE__, #condition), std::exit(1)

using namespace swaytone;

// From Command and Status in src/dsp/protocol.ts.
constexpr double kNoteOn = 1, kNoteOff = 2, kMark = 10;
constexpr int kStatusMark = 0, kStatusHolds = 4;

thread_local int allocations = 0;
void* operator new(size_t bytes) { return allocations++, std::malloc(bytes); }
void operator delete(void* memory) noexcept { std::free(memory); }
void operator delete(void* memory, size_t) noexcept { std::free(memory); }

std::vector<double> tape;
int bufferFrames = 128;
float samples[4096 * kChannels];
double status[kStatusLength];

void render(int frames) {
  const int before = allocations;
  swaytone_render(samples, samples + 1, kChannels, frames);
  CHECK(allocations == before);
}

void send(const double* commands, int length) { CHECK(swaytone_send(commands, length)); }
int health() { return swaytone_read_status(status, kStatusLength); }
bool isSilent() { return std::all_of(samples, samples + 256, [](float sample) { return sample == 0; }); }

void startPlaying() {
  swaytone_reset();
  playTape(tape, 128, send, render);
  render(128);
  CHECK(!isSilent() && health() == SwaytoneRunning);
}

void play() {
  swaytone_reset();
  playTape(tape, bufferFrames, send, [](int frames) {
    render(frames);
    std::fwrite(samples, sizeof(float), frames * kChannels, stdout);
  });
}

void fullQueue() {
  startPlaying();
  double accepted = 1000;
  for (;; accepted++) {
    const double batch[] = {kMark, -1, 0, 0, 0, kMark, -1, 0, 0, 0, kMark, accepted + 1, 0, 0, 0};
    if (!swaytone_send(batch, 15)) break;
  }
  render(128);
  CHECK(health() == SwaytoneRunning && status[kStatusMark] == accepted && accepted > 2000);
}

void trap() {
  startPlaying();
  const double outsideMemory[] = {kNoteOn, 1e8, 1, 1, 0};
  send(outsideMemory, kCommandLength);
  render(128);
  CHECK(isSilent() && health() == SwaytoneEngineFailed);
  startPlaying();
}

void fault() {
  startPlaying();
  CHECK(health() == SwaytoneNotCalled);
  swaytone_report(SwaytoneRouteLost);
  swaytone_report(SwaytoneDeviceFailed);
  render(128);
  CHECK(isSilent() && health() == SwaytoneRouteLost);
  startPlaying();
}

// Nothing reads the capture for this long. Returns what the reader then gets at its end.
int captureAfterStall(int seconds) {
  std::vector<float> heard, taken;
  swaytone_set_capturing(true);
  for (int block = 0; block < seconds * 100; block++) {
    render(441);
    heard.insert(heard.end(), samples, samples + 441 * kChannels);
  }
  int frames;
  while ((frames = swaytone_read_capture(samples, 4096)) > 0) {
    taken.insert(taken.end(), samples, samples + frames * kChannels);
  }
  CHECK(std::equal(taken.begin(), taken.end(), heard.begin()));
  CHECK(taken.size() >= std::min<size_t>(heard.size(), 11 * kSampleRate * kChannels));
  return frames;
}

void capture() {
  startPlaying();
  CHECK(captureAfterStall(15) == -1);
  CHECK(captureAfterStall(2) == 0);
}

// Each batch holds a note and lets it go, so a batch applied in part would show in the status.
void flood() {
  startPlaying();
  std::atomic<bool> done{false};
  std::thread audio([&] {
    while (!done) render(64);
  });
  float taken[512];
  for (int round = 1; round <= 100000; round++) {
    const double batch[] = {kNoteOn, 3, 2, 1, 0, kMark, -1, 0, 0, 0, kNoteOff, 3, 2, 0, 0, kMark, 1.0 * round, 0, 0, 0};
    while (!swaytone_send(batch, 20)) std::this_thread::yield();
    CHECK(health() <= SwaytoneNotCalled && status[kStatusMark] >= 0 && status[kStatusHolds] == 0);
    if (round % 1000 == 0) swaytone_set_capturing(round % 3000 != 0);
    swaytone_read_capture(taken, 512);
    if (round % 30000 == 0) {
      swaytone_reset();
      send(tape.data() + 2, static_cast<int>(tape[1]));
    }
  }
  while (health() <= SwaytoneNotCalled && status[kStatusMark] != 100000) std::this_thread::yield();
  CHECK(status[kStatusMark] == 100000);
  done = true;
  audio.join();
}

int main(int count, char** args) {
  const std::map<std::string, void (*)()> jobs = {{"play", play},   {"fullQueue", fullQueue}, {"trap", trap},
                                                  {"fault", fault}, {"capture", capture},     {"flood", flood}};
  tape = readTape(args[2]);
  if (count > 3) bufferFrames = std::atoi(args[3]);
  jobs.at(args[1])();
}

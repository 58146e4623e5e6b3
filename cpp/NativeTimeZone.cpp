// Implements src/platform/native/specs/NativeTimeZone.ts on both platforms.
#include <PacemarkSpecsJSI.h>
#include <ReactCommon/CxxTurboModuleUtils.h>
#include <jsi/hermes-interfaces.h>

#include <ctime>
#include <memory>

namespace facebook::react {

class NativeTimeZone : public NativeTimeZoneCxxSpec<NativeTimeZone> {
 public:
  explicit NativeTimeZone(std::shared_ptr<CallInvoker> jsInvoker)
      : NativeTimeZoneCxxSpec(std::move(jsInvoker)) {}

  void resetCache(jsi::Runtime& runtime) {
    tzset();
    if (auto* engine = jsi::castInterface<facebook::hermes::IHermes>(&runtime)) {
      engine->resetTimezoneCache();
    }
  }
};

// Runs when the binary loads, before JavaScript can ask for the module.
__attribute__((constructor)) static void registerNativeTimeZone() {
  registerCxxModuleToGlobalModuleMap("NativeTimeZone", [](std::shared_ptr<CallInvoker> jsInvoker) {
    return std::make_shared<NativeTimeZone>(std::move(jsInvoker));
  });
}

} // namespace facebook::react

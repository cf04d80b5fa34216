/** SkSL that lights a `Segment` as plied yarn. */
export const YARN_SHADING_SOURCE = `
const float PI = 3.14159265;
const float2 LIGHT_DIRECTION = float2(-0.6, -0.8);

// Returns a pseudorandom number in 0..1. It avoids sin(), whose precision varies between GPUs.
float hashPoint(float2 point) {
  float3 mixed = fract(point.xyx * 0.1031);
  mixed += dot(mixed, mixed.yzx + 33.33);
  return fract((mixed.x + mixed.y) * mixed.z);
}

// Returns value noise in -0.5..0.5.
float getNoise(float2 point) {
  float2 corner = floor(point);
  float2 weight = fract(point);
  float top = mix(hashPoint(corner), hashPoint(corner + float2(1.0, 0.0)), weight.x);
  float bottom = mix(hashPoint(corner + float2(0.0, 1.0)), hashPoint(corner + 1.0), weight.x);
  return mix(top, bottom, weight.y) - 0.5;
}

// Plies and fibers fade in with threadSize, in pixels, as soon as they can be drawn without moire.
float3 shadeSegment(Segment segment, float threadSize) {
  float variation = hashPoint(segment.seed);
  float across = segment.across;
  float plyPosition = segment.along * 1.6 + across * (0.7 + 0.25 * across * across) + variation;
  float plyGroove = 1.0 - abs(sin(plyPosition * PI));
  float plyDepth = 0.3 * smoothstep(4.0, 22.0, threadSize);
  float squaredRadius = getSquaredRadius(segment);
  float height = sqrt(max(0.0, 1.0 - squaredRadius)) * (1.0 - plyDepth * plyGroove * plyGroove);

  float2 slope = segment.isWeft ? float2(segment.taper, across) : float2(across, segment.taper);
  float light = height * (1.06 + 0.16 * dot(slope, LIGHT_DIRECTION)) + 0.08 * (variation - 0.5);
  if (threadSize > 20.0) {
    float2 fiberPosition = float2(plyPosition * 10.0 + across * 3.0, across * 2.0 + variation * 50.0);
    light += 0.3 * height * smoothstep(20.0, 64.0, threadSize) * getNoise(fiberPosition);
  }

  // Light in a crevice has bounced off the same yarn, so the shadow is more saturated, not gray.
  float3 shadowColor = segment.color * (0.3 + 0.3 * segment.color);
  float3 color = mix(shadowColor, segment.color * 1.03, light) + 0.025 * light * light * light;
  float gapDepth = smoothstep(0.9, 1.35, squaredRadius);
  return saturate(color * (1.0 - 0.5 * gapDepth));
}
`;
